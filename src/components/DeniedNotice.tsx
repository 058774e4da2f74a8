import { useServices } from '../contexts/ServicesContext';
import { Notice } from './Notice';

interface Props {
  children: string;
  /** The parent may come back with the permission given. */
  onOpenSettings?: () => void;
}

/** Explains a denied permission, and links to where it can be given. */
export function DeniedNotice({ children, onOpenSettings }: Props) {
  const { openSettings } = useServices();

  function open() {
    void openSettings();
    onOpenSettings?.();
  }

  return (
    <Notice tint="yellow" action={{ label: 'Open settings', onPress: open }}>
      {children}
    </Notice>
  );
}
