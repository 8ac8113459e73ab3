export { ModelEditorScreen as default } from '../../../src/components/models/ModelEditorScreen';
