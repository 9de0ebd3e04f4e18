import Bone from 'lucide-react-native/icons/bone';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';

export const SECTION_APPEARANCE = {
  vaccination: { icon: Syringe, tone: 'brand' },
  medicine: { icon: Pill, tone: 'accent' },
  plan: { icon: CalendarClock, tone: 'warning' },
  doctorLetter: { icon: FileText, tone: 'info' },
  xray: { icon: Bone, tone: 'neutral' },
};
