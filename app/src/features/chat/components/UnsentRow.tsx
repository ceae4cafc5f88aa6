import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Refusal } from '@kairan/contract';
import { useCopy } from '../../../components';
import {
  Button,
  CircleAlertIcon,
  ClockIcon,
  Text,
  Touchable,
  useConfirm,
} from '../../../components/ui';
import type { OutboxEntry } from '../../../core/outbox/outbox';
import { useAccount, useLinkStatus } from '../../../core/session';
import { TOUCH_TARGET, useColors } from '../../../core/theme';
import { reasonOf } from '../../../i18n/reasons';
import { UnsentCircularCard } from '../../circulars';
import { isResolvedInMyFiles, MyFilesButton, UploadChip } from '../../files';
import { MessageFrame } from './MessageFrame';

export function UnsentRow({ entry }: { entry: OutboxEntry }) {
  const { myId } = useAccount();
  return (
    <MessageFrame
      senderId={myId}
      sentAt={entry.queuedAt}
      text={entry.outgoing.text}
      mentions={entry.outgoing.mentions}
      quote={entry.quote}
      footer={<SendingState entry={entry} />}
    >
      {entry.uploadIds?.map((uploadId) => (
        <UploadChip key={uploadId} uploadId={uploadId} variant="message" />
      ))}
      {entry.outgoing.circular && <UnsentCircularCard circular={entry.outgoing.circular} />}
    </MessageFrame>
  );
}

function SendingState({ entry: { outgoing, state, refusal } }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { outbox } = useAccount();
  const isOffline = useLinkStatus() === 'offline';
  const confirm = useConfirm();
  const copyText = useCopy();

  async function askAndDiscard() {
    const question = {
      title: t('chat.discard.question'),
      text: t('chat.discard.consequence'),
      confirmLabel: t('common.discard'),
      danger: true,
    };
    if (await confirm(question)) outbox.remove(outgoing.clientId);
  }
  const discard = (
    <Button variant="plain" size="compact" label={t('common.discard')} onPress={askAndDiscard} />
  );

  if (state === 'waiting') {
    return (
      <View style={styles.line}>
        {isOffline && discard}
        <ClockIcon size={13} color={colors.inkFaint} />
        <Text variant="caption" tone="inkFaint">
          {t('chat.sending')}
        </Text>
      </View>
    );
  }

  return (
    <>
      {refusal && (
        <Text role="alert" variant="small" tone="danger" style={styles.reason}>
          {reasonOf(t, Refusal.from(refusal))}
        </Text>
      )}
      <View style={styles.line}>
        {refusal && isResolvedInMyFiles(refusal) && <MyFilesButton />}
        {refusal && outgoing.text !== '' && (
          <Button
            variant="plain"
            size="compact"
            label={t('common.copy')}
            onPress={() => copyText(outgoing.text)}
          />
        )}
        {discard}
        <Touchable
          role="button"
          onPress={() => outbox.retry(outgoing.clientId)}
          style={[styles.line, styles.retry]}
        >
          <CircleAlertIcon size={14} color={colors.danger} />
          <Text variant="small" tone="danger" bold>
            {t('chat.notSent')}
          </Text>
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '100%',
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 4,
  },
  retry: { minHeight: TOUCH_TARGET, flexWrap: 'nowrap', borderRadius: 8 },
  reason: { marginTop: 4, textAlign: 'right' },
});
