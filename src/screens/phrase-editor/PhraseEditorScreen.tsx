import { RoutePhrase } from '../phrase-view/RoutePhrase';
import { PhraseForm } from './PhraseForm';

export default function PhraseEditorScreen() {
  return (
    <RoutePhrase>{subject => <PhraseForm subject={subject} />}</RoutePhrase>
  );
}
