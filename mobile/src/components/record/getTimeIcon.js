import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';

const DAY_PERIODS = [
  { endTime: '05:00', icon: Moon },
  { endTime: '11:00', icon: Sunrise },
  { endTime: '17:00', icon: Sun },
  { endTime: '20:00', icon: Sunset },
  { endTime: '24:00', icon: Moon },
];

export const getTimeIcon = (time) => DAY_PERIODS.find(({ endTime }) => time < endTime).icon;
