import ListRow from "../ui/ListRow";

export default function ItemRow({ entry, onPress }) {
  return <ListRow title={entry.name} value={`× ${entry.quantity}`} onPress={onPress} />;
}
