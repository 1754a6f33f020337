import Screen from '../components/common/Screen';

export default function SetHistoryScreen() {
    return <Screen title="SetHistory">{null}</Screen>;
}
