import { PhraseForm } from './PhraseForm';
import { RoutePhrase } from '../phrase-view/RoutePhrase';

export default function PhraseEditorScreen() {
  return <RoutePhrase>{subject => <PhraseForm {...subject} />}</RoutePhrase>;
}
