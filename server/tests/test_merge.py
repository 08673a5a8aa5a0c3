import json
from pathlib import Path

import pytest

from app.services.merge import merge_record

CASES_PATH = Path(__file__).parents[2] / "contract" / "merge-cases.json"
CASES = json.loads(CASES_PATH.read_text(encoding="utf-8"))


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_merge_matches_the_contract(case):
    assert merge_record(case["local"], case["remote"]) == case["expected"]
