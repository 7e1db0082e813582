import { observer } from 'mobx-react-lite';
import { PanelSection, type PanelProps } from './controls';

export const FileSection = observer(function FileSection({ device }: PanelProps) {
  const { sharedFiles } = device.shareSheet;
  return (
    <PanelSection title="Shared files">
      {sharedFiles.length === 0 && <p>Files that the app shares appear here.</p>}
      <ul>
        {sharedFiles.map(({ fileName, uri }, index) => (
          <li key={index}>
            <a href={uri} download={fileName}>
              {fileName}
            </a>
          </li>
        ))}
      </ul>
    </PanelSection>
  );
});
