import { DismissTo } from '@/navigation/DismissTo';
import { paths } from '@/navigation/paths';

export default function UnknownLinkScreen() {
  return <DismissTo href={paths.collections} />;
}
