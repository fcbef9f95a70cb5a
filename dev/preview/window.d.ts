import type {PreviewController} from './preview-controller';

declare global {
  interface Window {
    preview: PreviewController;
  }
}
