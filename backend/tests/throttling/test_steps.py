from hypothesis import given
from hypothesis import strategies as st

from tilia.files.inspection import MEBIBYTE
from tilia.throttling.uploads import (
    MAX_STEP_BYTE_COUNT,
    MIN_CHARGE_BYTE_COUNT,
    MIN_STEP_BYTE_COUNT,
    get_step_byte_count,
)

byte_counts = st.integers(1, 61 * MEBIBYTE)


def sum_steps(received_byte_count, declared_byte_count):
    total = 0
    while total < received_byte_count:
        total += get_step_byte_count(total, declared_byte_count - total)
    return total


@given(byte_counts)
def test_complete_body_is_charged_its_declared_size(byte_count):
    assert 0 <= sum_steps(byte_count, byte_count) - byte_count < MIN_CHARGE_BYTE_COUNT


@given(byte_counts)
def test_body_without_a_length_is_charged_at_most_one_step_ahead(byte_count):
    max_excess = min(max(byte_count, MIN_STEP_BYTE_COUNT), MAX_STEP_BYTE_COUNT)

    assert 0 <= sum_steps(byte_count, 0) - byte_count < max_excess
