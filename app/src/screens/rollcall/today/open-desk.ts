import { openScreen } from '../../../navigation/navigate';
import { selectDeskSession } from '../../../services/arrivals';

export function openDesk(name: 'Arrivals' | 'GoingHome', sessionId: string): void {
  selectDeskSession(sessionId);
  openScreen(name);
}
