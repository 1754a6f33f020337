import Screen from '../components/common/Screen';

export default function BackupScreen() {
    return <Screen title="Backup">{null}</Screen>;
}
