/** The composer's emoji button and the picker that it loads on demand. */

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { LoadedModule } from '../../../components';
import { IconButton, Sheet, SmileIcon, type Anchor } from '../../../components/ui';
import { createLazyModule } from '../../../shared/lazyModule';

// A phone has nothing to download, and evaluating the emoji data would only delay its start-up.
const emojiModule = createLazyModule(() => import('./EmojiPicker'), {
  isPreloaded: Platform.OS === 'web',
});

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
        <Sheet
          label={t('chat.emoji.title')}
          size="panel"
          anchor={picker.anchor}
          onClose={() => setPicker(undefined)}
        >
          <LoadedModule lazyModule={emojiModule}>
            {({ EmojiPicker }) => <EmojiPicker onPick={pickEmoji} />}
          </LoadedModule>
        </Sheet>
      )}
    </>
  );
}
