import Bandage from 'lucide-react-native/icons/bandage';
import Droplet from 'lucide-react-native/icons/droplet';
import Hand from 'lucide-react-native/icons/hand';
import Pill from 'lucide-react-native/icons/pill';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Syringe from 'lucide-react-native/icons/syringe';
import Tablets from 'lucide-react-native/icons/tablets';
import Wind from 'lucide-react-native/icons/wind';

import { classifyForm } from '../../domain/record/medicineForms';

const DEFAULT_APPEARANCE = { icon: Pill, tone: 'accent' };

const APPEARANCES = {
  tablet: { icon: Tablets, tone: 'brand' },
  inhaler: { icon: Wind, tone: 'info' },
  injection: { icon: Syringe, tone: 'accent' },
  spray: { icon: SprayCan, tone: 'info' },
  drops: { icon: Droplet, tone: 'info' },
  syrup: { icon: PillBottle, tone: 'brand' },
  patch: { icon: Bandage, tone: 'neutral' },
  ointment: { icon: Hand, tone: 'neutral' },
};

/** Returns the `icon` and `tone` for the form of `medicine`, an entry's value or undefined. */
export const getMedicineAppearance = (medicine) =>
  APPEARANCES[classifyForm(medicine?.form)] ?? DEFAULT_APPEARANCE;
