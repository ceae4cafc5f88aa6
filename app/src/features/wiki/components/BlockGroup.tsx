import { View } from 'react-native';
import type { Block } from '../markdown/blocks';
import { isListBlock } from '../markdown/listGroups';
import { BlockRow } from './BlockRow';
import type { CheckboxChangeHandler } from './CheckboxBlock';

interface Props {
  /** One group from `groupListBlocks`. */
  blocks: Block[];
  onCheckboxChange?: CheckboxChangeHandler;
}

export function BlockGroup({ blocks, onCheckboxChange }: Props) {
  const isList = isListBlock(blocks[0]);
  return (
    <View role={isList ? 'list' : undefined}>
      {blocks.map((block, index) => (
        <View key={index} {...(isList && { role: 'listitem', 'aria-level': block.listDepth + 1 })}>
          <BlockRow block={block} onCheckboxChange={onCheckboxChange} />
        </View>
      ))}
    </View>
  );
}
