export { ReactionBar } from './components/ReactionBar';
export { ReactionChips } from './components/ReactionChips';
export { ReactorsPanel } from './components/ReactorsPanel';
export { useSetReaction } from './hooks/useReactions';
