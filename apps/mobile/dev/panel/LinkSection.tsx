import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { PanelButton, PanelSection, type PanelProps } from './controls';

export const LinkSection = observer(function LinkSection({ device }: PanelProps) {
  const [url, setUrl] = useState('');
  return (
    <PanelSection title="Links">
      <div>
        <input
          type="url"
          aria-label="Link"
          placeholder="A link that opens the app"
          value={url}
          onChange={(event) => setUrl(event.target.value)}
        />
        <PanelButton label="Open link" onPress={() => device.links.receiveUrl(url)} />
      </div>
      <ul>
        {device.links.outgoingLinks.map((link, index) => (
          <li key={index}>
            {`The app ${link.action} `}
            <a href={link.url} target="_blank" rel="noreferrer">
              {link.url}
            </a>
          </li>
        ))}
      </ul>
    </PanelSection>
  );
});
