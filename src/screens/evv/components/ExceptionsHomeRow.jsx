import CounterRow from '../../../components/common/CounterRow';

const ExceptionsHomeRow = () => (
  <CounterRow
    counter="visitExceptions"
    labelKey="visitExceptions.homeRow"
    icon="flag-outline"
    tone="caution"
    screen="VisitExceptions"
  />
);

export default ExceptionsHomeRow;
