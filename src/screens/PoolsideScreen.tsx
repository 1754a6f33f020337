import Screen from '../components/common/Screen';

export default function PoolsideScreen() {
    return <Screen title="Poolside">{null}</Screen>;
}
