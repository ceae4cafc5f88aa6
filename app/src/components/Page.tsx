/** The frame of a screen. The same content can be shown as a panel: in a side pane or a sheet. */

import { useNavigation } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, themed, usePaneCount } from '../core/theme';
import { OfflineStrip } from './OfflineStrip';
import {
  ArrowLeftIcon,
  FormScrollView,
  Header,
  IconButton,
  KeyboardAvoidingView,
  useKeyboardHeight,
  XIcon,
} from './ui';

/** With less height above the keyboard, as in landscape, the header and footer would hide the input. */
const MIN_HEIGHT_FOR_BARS = 280;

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
  const { top, bottom } = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const hasBars = keyboardHeight === 0 || windowHeight - keyboardHeight >= MIN_HEIGHT_FOR_BARS;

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
      {hasBars ? (
        <Header
          variant={isNarrow ? 'centered' : 'leading'}
          {...heading}
          leading={back}
          trailing={actions}
        />
      ) : (
        <View style={{ height: top }} />
      )}
      {isNarrow && <OfflineStrip />}
      <View style={[styles.fill, styles[ground], !hasBars && styles.bottomAligned]}>
        {children}
      </View>
      {hasBars && foot}
      <View style={{ height: bottom }} />
    </KeyboardAvoidingView>
  );
}

/** A page's scrolling content, in one readable column. */
export function PageScroll({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <FormScrollView contentContainerStyle={styles.column}>{children}</FormScrollView>;
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    fill: { flex: 1 },
    // Content that does not fit overflows at the top, so that a composer stays above the keyboard.
    bottomAligned: { justifyContent: 'flex-end' },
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
