import { LeaveFor } from '@/navigation/LeaveFor';
import { paths } from '@/navigation/paths';

export default function UnknownLinkScreen() {
  return <LeaveFor href={paths.collections} />;
}
