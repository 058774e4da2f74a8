import { useFamily } from '../../contexts/FamilyContext';
import { Facts, type Fact } from './Facts';

const SHARED: Fact[] = [
  ['images-outline', 'Memories that aren’t private, earlier ones too'],
  ['leaf-outline', 'The garden, its dates and the birth story'],
  ['time-outline', 'Kicks, contractions, baby logs and growth'],
];

const BODY: Fact = ['moon-outline', 'Your cycle and your weight'];
const PRIVATE: Fact = [
  'lock-closed-outline',
  'Anything you mark private, with its photos, clips and voice',
];

export function WhoSeesWhat({ sharedTitle }: { sharedTitle: string }) {
  const { showsCycleAndWeight } = useFamily();
  return (
    <>
      <Facts title={sharedTitle} tint="teal" facts={SHARED} />
      <Facts
        title="Only you see"
        tint="pink"
        facts={showsCycleAndWeight ? [BODY, PRIVATE] : [PRIVATE]}
      />
    </>
  );
}
