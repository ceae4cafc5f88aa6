/** The composer's emoji button and the picker that it loads on demand. */

import { lazy, Suspense, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import {
  CloudOffIcon,
  EmptyState,
  IconButton,
  Sheet,
  SmileIcon,
  Spinner,
  type Anchor,
} from '../../../components/ui';

const EmojiPicker = lazy(() => import('./EmojiPicker'));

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
          <ErrorBoundary
            fallback={<EmptyState icon={CloudOffIcon} text={t('refusals.unreachable')} />}
          >
            <Suspense fallback={<Spinner />}>
              <EmojiPicker onPick={pickEmoji} />
            </Suspense>
          </ErrorBoundary>
        </Sheet>
      )}
    </>
  );
}
