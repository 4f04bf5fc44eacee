import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createRoot} from 'react-dom/client';

import {DevPanel} from './DevPanel';

createRoot(document.getElementById('panel')).render(
  <QueryClientProvider client={new QueryClient()}>
    <DevPanel />
  </QueryClientProvider>,
);
