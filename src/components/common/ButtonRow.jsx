import Columns from './Columns';

/** Buttons that share a line, and wrap when their labels need more room. */
const ButtonRow = ({ children }) => (
  <Columns minWidth="auto" gap="sm">
    {children}
  </Columns>
);

export default ButtonRow;
