import ListGroup from "../../components/ListGroup";
import ListRow from "../../components/ListRow";
import { useServices } from "../../src/context/ServicesContext";
import { useCommit } from "../../src/hooks/useCommit";
import { commitRecords } from "../../src/redux/commitThunks";
import { settingsChanged } from "../../src/redux/settingsSlice";
import { SAMPLE_CREATORS } from "../sampleData/sampleCreators";

export default function SampleRows({ onLoaded }) {
  const { clock } = useServices();
  const commit = useCommit();

  async function handleLoad(createSample) {
    await commit(
      commitRecords({ upserts: createSample(clock.getNow()) }, [
        settingsChanged({ isOnboarded: true }),
      ]),
    );
    onLoaded();
  }

  return (
    <ListGroup>
      {Object.entries(SAMPLE_CREATORS).map(([name, createSample]) => (
        <ListRow
          key={name}
          icon="database-plus-outline"
          title={`Load sample ${name}`}
          onPress={() => handleLoad(createSample)}
        />
      ))}
    </ListGroup>
  );
}
