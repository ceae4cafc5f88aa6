import { createContext, use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { themed } from '../../core/theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Question {
  title: string;
  text: string;
  confirmLabel: string;
  danger?: boolean;
}

const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(async () => false);

/** Gives a function that asks a question and resolves with whether the user agreed. */
export const useConfirm = () => use(ConfirmContext);

export function DialogHost({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [asked, setAsked] = useState<Question & { resolve: (agreed: boolean) => void }>();
  const confirm = (question: Question) =>
    new Promise<boolean>((resolve) => setAsked({ ...question, resolve }));

  function answer(agreed: boolean) {
    setAsked(undefined);
    asked?.resolve(agreed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Overlay label={asked.title} onClose={() => answer(false)}>
          <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {asked.title}
            </Text>
            <Text tone="inkSecond">{asked.text}</Text>
            <View style={styles.buttons}>
              <Button
                variant="outlined"
                label={t('common.cancel')}
                onPress={() => answer(false)}
                style={styles.button}
              />
              <Button
                variant={asked.danger ? 'danger' : 'filled'}
                label={asked.confirmLabel}
                onPress={() => answer(true)}
                style={styles.button}
              />
            </View>
          </ScrollView>
        </Overlay>
      )}
    </ConfirmContext>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    dialog: {
      flexGrow: 0,
      width: '90%',
      maxWidth: 420,
      maxHeight: '85%',
      borderRadius: 20,
      borderWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.card,
      boxShadow: colors.floatShadow,
    },
    content: { padding: 20, gap: 10 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 10 },
    button: { flexGrow: 1 },
  }),
);
