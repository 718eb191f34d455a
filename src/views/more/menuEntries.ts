import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import type { User } from '../../api/types';

const MENU_ICONS = {
  Tasks: ListChecks,
  Reports: FileText,
  Directory: Users,
  Company: Building,
  Subscription: CreditCard,
  AcceptInvitation: Ticket,
  Settings,
  BackOffice: ShieldCheck,
  Sync: RefreshCw,
  SiteImport: FileSpreadsheet,
  DataExport: Download,
};

export type MenuRoute = keyof typeof MENU_ICONS;

const MENU_GROUPS: MenuRoute[][] = [
  ['Tasks', 'Reports', 'Directory'],
  ['Company', 'Subscription', 'AcceptInvitation', 'Settings', 'BackOffice'],
  ['Sync', 'SiteImport', 'DataExport'],
];

/** Only the role hides an entry. What a plan lacks stays visible, and its screen gives the reason. */
function isAvailable(route: MenuRoute, user: User): boolean {
  switch (route) {
    case 'Company':
      return user.role === 'technician' || user.role === 'company_admin';
    case 'BackOffice':
      return user.role === 'platform_admin';
    default:
      return true;
  }
}

export function listMenuGroups(user: User): { route: MenuRoute; icon: LucideIcon }[][] {
  return MENU_GROUPS.map((routes) =>
    routes
      .filter((route) => isAvailable(route, user))
      .map((route) => ({ route, icon: MENU_ICONS[route] })),
  );
}
