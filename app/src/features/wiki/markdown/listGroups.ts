import type { Block } from './blocks';

/** A group is one row of a virtualized list, so a longer list is split into several groups. */
const MAX_GROUP_SIZE = 40;

export function isListBlock(block: Block | undefined): boolean {
  if (!block) return false;
  return block.type === 'listItem' || block.type === 'checkbox' || block.listDepth > 0;
}

/** Groups consecutive list blocks. Every other block is a group of its own. */
export function groupListBlocks(blocks: Block[]): Block[][] {
  const groups: Block[][] = [];
  for (const block of blocks) {
    const lastGroup = groups.at(-1) ?? [];
    const continuesList = isListBlock(block) && isListBlock(lastGroup[0]);
    if (continuesList && lastGroup.length < MAX_GROUP_SIZE) lastGroup.push(block);
    else groups.push([block]);
  }
  return groups;
}
