# The bus stops and rail stations near each library, by library id.
