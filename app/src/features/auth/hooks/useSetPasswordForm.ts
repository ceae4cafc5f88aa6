import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { passwordChoice } from '@kairan/contract';
import { useToast } from '../../../components/ui';
import { useDeviceSession } from '../../../core/session';
import { setPassword } from '../../../services/auth';
import { useSubmittedForm } from '../../../shared/useSubmittedForm';

/** `pastedText` is either the code or a link with a `code` query parameter. */
const extractCode = (pastedText: string) => /code=(\w+)/.exec(pastedText)?.[1] ?? pastedText;

const setPasswordSchema = passwordChoice.extend({
  code: z.string().transform(extractCode).pipe(passwordChoice.shape.code),
});

export function useSetPasswordForm(linkedCode = '') {
  const { t } = useTranslation();
  const session = useDeviceSession();
  const navigation = useNavigation();
  const showToast = useToast();
  const getUserId = () => session.state.getState().account?.myId;

  return useSubmittedForm(setPasswordSchema, { code: linkedCode, password: '' }, async (values) => {
    const previousUserId = getUserId();
    await session.signIn((http) => setPassword(http, values));
    // A change of user replaces the navigator, which unmounts this screen.
    if (getUserId() !== previousUserId) return;
    showToast({ variant: 'success', text: t('auth.changePassword.done') });
    navigation.dispatch(StackActions.popToTop());
  });
}
