// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.24;

/// The fee functions of Base's predeploy. Anvil charges no L1 fee and its receipts have no
/// l1Fee field, so the estimate is zero unless a test of fee quotes sets one.
contract GasPriceOracle {
    uint256 private l1Fee;

    function setL1Fee(uint256 value) external {
        l1Fee = value;
    }

    function getL1Fee(bytes calldata) external view returns (uint256) {
        return l1Fee;
    }

    function getL1FeeUpperBound(uint256) external view returns (uint256) {
        return l1Fee;
    }
}
