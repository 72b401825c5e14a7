const ReadOnlyField = ({ field: { type, label, text, image } }) =>
  type === 'paragraph' ? (
    <p>{label}</p>
  ) : (
    <dl>
      <dt className="hint">{label}</dt>
      <dd>
        {image ? (
          <img className="signature" src={image} alt={label} />
        ) : (
          <strong>{text}</strong>
        )}
      </dd>
    </dl>
  );

export default ReadOnlyField;
