from typing import Annotated

from pydantic import AfterValidator

from tilia.normalization import normalize_identifier
from tilia.schemas import NormalizedInput, limit_length

NormalizedIdentifier = Annotated[
    str, limit_length(40), NormalizedInput, AfterValidator(normalize_identifier)
]
