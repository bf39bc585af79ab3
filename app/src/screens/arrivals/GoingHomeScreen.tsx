import { DeskList } from './DeskList';

export default function GoingHomeScreen() {
  return <DeskList desk="goingHome" stages={{ todo: 'atCamp', done: 'collected' }} detailScreen="CheckOut" />;
}
