import {createRoot} from 'react-dom/client';

createRoot(document.getElementById('root')!).render(
  <main>
    <h1>Desk</h1>
    <a href="/openapi.json">The Office API</a>
  </main>,
);
