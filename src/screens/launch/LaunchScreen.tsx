import { useApp } from '@/hooks/useApp';
import { DismissTo } from '@/navigation/DismissTo';

export default function LaunchScreen() {
  return <DismissTo href={useApp().launchTarget} />;
}
