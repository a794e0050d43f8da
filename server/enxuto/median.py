from typing import TypeVar

import numpy as np
from numpy.typing import NDArray

FloatT = TypeVar("FloatT", bound=np.floating)


def compute_valid_median(values: NDArray[FloatT], axis: int) -> NDArray[FloatT]:
    """Equal `np.nanmedian`, which is far slower, takes more memory and warns if all are NaN."""
    valid_counts = np.count_nonzero(~np.isnan(values), axis=axis, keepdims=True)
    middle_indices = np.concatenate([(valid_counts - 1) // 2, valid_counts // 2], axis=axis)
    # NaN sorts last.
    return np.asarray(np.take_along_axis(np.sort(values, axis), middle_indices, axis).mean(axis))
