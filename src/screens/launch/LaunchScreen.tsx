import { useApp } from '@/hooks/useApp';
import { LeaveFor } from '@/navigation/LeaveFor';

export default function LaunchScreen() {
  return <LeaveFor href={useApp().launchTarget} />;
}
