import { createFileName } from '../domain/text';
import { useServices } from './useServices';

/** Returns `shareJson(name, content)`, which shares `watchroom-<name>-<today>.json`. */
export function useShareJson() {
  const { clock, files } = useServices();
  return (name, content, indentation = '\t') =>
    files.shareJson({
      fileName: createFileName([name, clock.getToday()], 'json'),
      text: JSON.stringify(content, null, indentation),
    });
}
