import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { useMessages } from '@/i18n/useMessages';

export function useChevrons() {
  return useMessages().direction === 'rtl'
    ? { Back: ChevronRight, Onward: ChevronLeft }
    : { Back: ChevronLeft, Onward: ChevronRight };
}
