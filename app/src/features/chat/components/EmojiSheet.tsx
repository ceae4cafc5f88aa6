/** The emoji picker in a sheet. Its data is large, so it loads on demand. */

import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { LoadedModule } from '../../../components';
import { Sheet, type Anchor } from '../../../components/ui';
import { createLazyModule } from '../../../shared/lazyModule';

// A phone has nothing to download, and evaluating the emoji data would only delay its start-up.
const emojiModule = createLazyModule(() => import('./EmojiPicker'), {
  isPreloaded: Platform.OS === 'web',
});

interface Props {
  anchor?: Anchor;
  onPick: (emoji: string) => void;
  onClose: () => void;
}

export function EmojiSheet({ anchor, onPick, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet label={t('chat.emoji.title')} size="panel" anchor={anchor} onClose={onClose}>
      <LoadedModule lazyModule={emojiModule}>
        {({ EmojiPicker }) => <EmojiPicker onPick={onPick} />}
      </LoadedModule>
    </Sheet>
  );
}
