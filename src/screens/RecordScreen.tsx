import Screen from '../components/common/Screen';

export default function RecordScreen() {
    return <Screen title="Record">{null}</Screen>;
}
