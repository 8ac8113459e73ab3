import Files from 'lucide-react-native/icons/files';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scissors from 'lucide-react-native/icons/scissors';
import Truck from 'lucide-react-native/icons/truck';

import type { DocumentKind } from '../../services/documents';
import type { IconComponent } from '../ui';

export const DOCUMENT_ICONS: Record<DocumentKind, IconComponent> = {
  full: Files,
  quote: ReceiptText,
  production: Scissors,
  orders: Truck,
};
