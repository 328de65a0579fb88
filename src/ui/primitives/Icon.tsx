import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Hand from 'lucide-react-native/icons/hand';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import List from 'lucide-react-native/icons/list';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Merge from 'lucide-react-native/icons/merge';
import Mic from 'lucide-react-native/icons/mic';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Pill from 'lucide-react-native/icons/pill';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Weight from 'lucide-react-native/icons/weight';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';

const ICONS = {
  add: Plus,
  addPerson: UserPlus,
  alert: CircleAlert,
  avoid: Ban,
  back: ChevronLeft,
  bell: Bell,
  bottle: PillBottle,
  calendar: Calendar,
  cap: Hand,
  chart: ChartLine,
  check: Check,
  clock: Clock,
  close: X,
  cloud: Cloud,
  cloudAlert: CloudAlert,
  cloudDone: CloudCheck,
  cloudOff: CloudOff,
  cloudUp: CloudUpload,
  doctor: Stethoscope,
  down: ChevronDown,
  edit: Pencil,
  export: Share,
  forward: ChevronRight,
  home: House,
  info: Info,
  key: KeyRound,
  leave: LogOut,
  link: ExternalLink,
  list: List,
  lock: Lock,
  merge: Merge,
  mic: Mic,
  minus: Minus,
  note: StickyNote,
  people: Users,
  person: User,
  phone: Smartphone,
  pill: Pill,
  renew: RefreshCw,
  report: FileText,
  restore: ArchiveRestore,
  settings: Settings,
  sources: BookOpen,
  thermometer: Thermometer,
  trash: Trash,
  urgent: Siren,
  wait: Hourglass,
  warning: TriangleAlert,
  weight: Weight,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  colour: string;
  size?: number;
}

/** Decoration only: whatever holds an icon says the same in words. */
export const Icon = memo(function Icon({ name, colour, size = 20 }: IconProps) {
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph color={colour} size={size} />
    </View>
  );
});
