export { buildStack as default } from '../../dev/stack/temporary-stack';
