/** The composer's paperclip button and the menu that it opens. */

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuRow, PaperclipIcon, Sheet, type Anchor } from '../../../components/ui';
import { useAttachActions } from '../../files';

export function AttachMenu({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const actions = useAttachActions(roomId);
  const [menu, setMenu] = useState<{ anchor?: Anchor }>();
  const closeMenu = () => setMenu(undefined);

  return (
    <>
      <IconButton
        icon={PaperclipIcon}
        label={t('files.attach.title')}
        onPress={(anchor) => setMenu({ anchor })}
      />
      {menu && (
        <Sheet label={t('files.attach.title')} anchor={menu.anchor} onClose={closeMenu}>
          {actions.map(({ icon, label, run }) => (
            <MenuRow
              key={label}
              size="compact"
              variant="action"
              icon={icon}
              label={label}
              onPress={() => {
                closeMenu();
                run();
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
