import Screen from '../components/common/Screen';

export default function RestoreScreen() {
    return <Screen title="Restore">{null}</Screen>;
}
