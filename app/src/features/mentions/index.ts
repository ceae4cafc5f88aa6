export { MentionSuggestions } from './components/MentionSuggestions';
export { MentionText } from './components/MentionText';
export { applyTextChange, replaceRange, type TextRange } from './editing';
export { useMentionSuggestions } from './hooks/useMentionSuggestions';
