/** The frame of a screen. The same content can be shown as a panel: in a side pane or a sheet. */

import { useNavigation } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, themed, usePaneCount } from '../core/theme';
import { OfflineStrip } from './OfflineStrip';
import { ArrowLeftIcon, Header, IconButton, KeyboardAvoidingView, XIcon } from './ui';

/** Present around a panel, with the function that closes it. */
export const PanelContext = createContext<(() => void) | undefined>(undefined);

interface Props {
  title: string;
  subtitle?: string;
  tag?: ReactNode;
  actions?: ReactNode;
  /** Stays in view under the content, for a form's main button. */
  footer?: ReactNode;
  ground?: 'page' | 'card';
  hideBack?: boolean;
  children: ReactNode;
}

export function Page({ footer, ground = 'page', hideBack, actions, children, ...heading }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const closePanel = use(PanelContext);
  const isNarrow = usePaneCount() === 1;
  const { bottom } = useSafeAreaInsets();

  const foot = footer && (
    <View style={styles.footer}>
      <View style={styles.footerColumn}>{footer}</View>
    </View>
  );

  if (closePanel) {
    const close = <IconButton icon={XIcon} label={t('common.close')} onPress={closePanel} />;
    return (
      <View style={[styles.fill, styles[ground]]}>
        <Header
          variant="panel"
          {...heading}
          trailing={
            <>
              {actions}
              {close}
            </>
          }
        />
        {children}
        {foot}
      </View>
    );
  }

  const back = !hideBack && (
    <IconButton icon={ArrowLeftIcon} label={t('common.back')} onPress={() => navigation.goBack()} />
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, styles.card]}
    >
      <Header
        variant={isNarrow ? 'centered' : 'leading'}
        {...heading}
        leading={back}
        trailing={actions}
      />
      {isNarrow && <OfflineStrip />}
      <View style={[styles.fill, styles[ground]]}>{children}</View>
      {foot}
      <View style={{ height: bottom }} />
    </KeyboardAvoidingView>
  );
}

/** A page's scrolling content, in one readable column. */
export function PageScroll({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
      {children}
    </ScrollView>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    fill: { flex: 1 },
    page: { backgroundColor: colors.page },
    card: { backgroundColor: colors.card },
    column: {
      flexGrow: 1,
      width: '100%',
      maxWidth: COLUMN_WIDTH,
      alignSelf: 'center',
      padding: 16,
      gap: 18,
    },
    footer: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
    footerColumn: {
      width: '100%',
      maxWidth: COLUMN_WIDTH,
      alignSelf: 'center',
      padding: 16,
      gap: 10,
    },
  }),
);
