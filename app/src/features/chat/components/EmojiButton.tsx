import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, SmileIcon, type Anchor } from '../../../components/ui';
import { EmojiSheet } from './EmojiSheet';

export function EmojiButton({ onPick }: { onPick: (emoji: string) => void }) {
  const { t } = useTranslation();
  const [picker, setPicker] = useState<{ anchor?: Anchor }>();

  function pickEmoji(emoji: string) {
    setPicker(undefined);
    onPick(emoji);
  }

  return (
    <>
      <IconButton
        icon={SmileIcon}
        label={t('chat.emoji.title')}
        onPress={(anchor) => setPicker({ anchor })}
      />
      {picker && (
        <EmojiSheet
          anchor={picker.anchor}
          onPick={pickEmoji}
          onClose={() => setPicker(undefined)}
        />
      )}
    </>
  );
}
