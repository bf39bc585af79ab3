import { DeskList } from './DeskList';

export default function ArrivalsScreen() {
  return <DeskList desk="arrivals" stages={{ todo: 'expected', done: 'atCamp' }} detailScreen="Stay" />;
}
