import { useTranslation } from 'react-i18next';
import type { Wiki } from '@kairan/contract';
import { nameOf, useOutsideMunicipality, usePerson } from '../../../core/naming';
import { useDates } from '../../../i18n/useDates';

/** The formatted editor name and time of `wiki`. Undefined while loading and for version 0. */
export function useEditMetadata(wiki: Pick<Wiki, 'editor' | 'updatedAt'> | undefined) {
  const { t } = useTranslation();
  const dates = useDates();
  // The people cache follows renames. `wiki.editor` covers users that the lookup omits.
  const editor = usePerson(wiki?.editor?.id) ?? wiki?.editor ?? undefined;
  const municipality = useOutsideMunicipality(editor);
  if (!wiki?.updatedAt) return undefined;

  const name = nameOf(t, editor);
  return {
    name: municipality ? t('wiki.externalEditor', { name, municipality }) : name,
    time: dates.exact(wiki.updatedAt),
  };
}
