import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGuardedForm } from '../../../components';
import { EMPTY_DRAFT } from '../../../core/outbox/drafts';
import { useAccount } from '../../../core/session';
import { createOptionsSchema, getCircularKind, getDefaultOptions } from '../optionsSchema';

/** Saves the options in the room's draft. The composer sends them with the text and files. */
export function useOptionsForm(roomId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts } = useAccount();

  return useGuardedForm({
    schema: createOptionsSchema(t),
    defaultValues: getDefaultOptions(drafts.get(roomId)?.circular),
    async saveValues(circular) {
      const draft = drafts.get(roomId) ?? EMPTY_DRAFT;
      const defaultText = getCircularKind(circular) === 'safety' ? t('circulars.safety.text') : '';
      await drafts.set(roomId, { ...draft, text: draft.text || defaultText, circular });
      return circular;
    },
    onSaved: () => navigation.dispatch(StackActions.popTo('Room', { roomId }, { merge: true })),
  });
}
