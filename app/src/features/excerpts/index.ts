export { ExcerptCard } from './components/ExcerptCard';
