import { FILE_GROUPS, type Policies } from '@kairan/contract';
import type { Context } from '../../context';
import { municipalityChannel } from '../../realtime/channels';
import { recordAuditEntry } from '../audit/actions';
import { diffValues } from '../audit/changes';
import { getMunicipality } from '../people/queries';
import { getPolicies } from './queries';
import { runAdminTransaction, type Actor } from './transaction';

async function emitPolicies({ db, realtime }: Context, municipalityId: string): Promise<void> {
  const municipality = await getMunicipality(db, municipalityId);
  realtime.emit(municipalityChannel(municipalityId), 'policy:changed', municipality);
}

/**
 * A change of `allowCrossContact` also changes the directory and the direct chats of every other
 * municipality that allows contact. Each receives its own policies, which makes its apps refetch.
 */
async function notifyContactPartners(context: Context, municipalityId: string): Promise<void> {
  const partners = await context.db
    .selectFrom('municipalities')
    .select('id')
    .where('allowCrossContact', '=', true)
    .where('id', '!=', municipalityId)
    .execute();
  for (const { id } of partners) await emitPolicies(context, id);
}

export async function updatePolicies(
  context: Context,
  actor: Actor,
  patch: Partial<Policies>,
): Promise<Policies> {
  const { municipalityId } = actor;
  const { policies, details } = await runAdminTransaction(context.db, actor, async (trx) => {
    const previous = await getPolicies(trx, municipalityId);
    const merged = { ...previous, ...patch };
    // Deduplicated and in canonical order, so that a reordered list is not audited as a change.
    const allowedFileTypes = FILE_GROUPS.filter((group) => merged.allowedFileTypes.includes(group));
    const policies = { ...merged, allowedFileTypes };

    const details = diffValues(previous, policies);
    if (details) {
      const { allowCrossContact, maxFileSizeMB } = policies;
      await trx
        .updateTable('municipalities')
        .set({ allowCrossContact, allowedFileTypes, maxFileSizeMb: maxFileSizeMB })
        .where('id', '=', municipalityId)
        .execute();
      await recordAuditEntry(trx, { ...actor, action: 'policies_changed', details });
    }
    return { policies, details };
  });

  if (details) await emitPolicies(context, municipalityId);
  if (details?.allowCrossContact) await notifyContactPartners(context, municipalityId);
  return policies;
}
